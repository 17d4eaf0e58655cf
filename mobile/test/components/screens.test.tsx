// Imported outside the suites, so that its clean-up hooks apply to all of them.
import '../support/render-app';

// Jest loads the whole app again for each test file, which takes longer than a suite's tests. So they share this one.
describe('account', () => void require('./screens/account'));
describe('group trip', () => void require('./screens/group-trip'));
describe('map', () => void require('./screens/map'));
describe('people', () => void require('./screens/people'));
describe('plan editor', () => void require('./screens/plan-editor'));
describe('plan sync', () => void require('./screens/plan-sync'));
describe('trips', () => void require('./screens/trips'));
