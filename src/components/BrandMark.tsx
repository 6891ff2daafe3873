import { View } from 'react-native';

import { createStylesHook } from '../theme/theme';
import { radius } from '../theme/tokens';
import { Icon } from './Icon';

export function BrandMark() {
  return (
    <View style={useStyles().mark}>
      <Icon name="map-marker-path" size={42} color="onPrimary" />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  mark: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.primary,
  },
}));
