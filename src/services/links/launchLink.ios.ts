import LaunchLink from '../native-modules/NativeLaunchLinkIOS';

// Under the scene life cycle, the link never reaches `Linking.getInitialURL`.
export const getLaunchLink = () => LaunchLink.take();
