import inter from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import { Asset } from 'expo-asset';

export const fontAsset = () => Asset.fromModule(inter);
