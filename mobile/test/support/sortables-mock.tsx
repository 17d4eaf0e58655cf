import { Fragment } from 'react';
import { View } from 'react-native';

function Grid({ data, renderItem }) {
  return (
    <View testID="sortable-grid">
      {data.map((item, index) => (
        <Fragment key={item.id}>{renderItem({ item, index })}</Fragment>
      ))}
    </View>
  );
}

export default { Grid, Handle: View };
