import type {ImageSourcePropType} from 'react-native';

declare const icon: ImageSourcePropType;
export default icon;
