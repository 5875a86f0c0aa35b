import { Linking } from 'react-native';

export const getLaunchLink = () => Linking.getInitialURL();
