// The entry point for the app. Metro does no tree shaking, so this leaves out the GPX parser and its encoding tables,
// which the app loads on demand from `@waypact/core/gpx-parser`.
export * from './format/quantities';
export * from './geo';
export * from './gpx';
export * from './permissions/permissions';
export * from './plans';
export * from './schemas/accounts';
export * from './schemas/common';
export * from './schemas/errors';
export * from './schemas/events';
export * from './schemas/geo';
export * from './schemas/group-trips';
export * from './schemas/invitations';
export * from './schemas/limits';
export * from './schemas/passkeys';
export * from './schemas/plans';
export * from './schemas/reports';
export * from './schemas/trips';
export * from './tracks';
