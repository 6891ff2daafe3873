import { Platform } from 'react-native';

// expo-modules-core reads EXPO_OS on import. Expo's Babel preset would inline
// it; this app uses React Native's preset.
process.env.EXPO_OS = Platform.OS;
