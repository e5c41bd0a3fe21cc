import { Linking } from 'react-native';
import { attempt } from './result';

export const dial = (phone: string) => attempt(() => Linking.openURL(`tel:${phone}`));
