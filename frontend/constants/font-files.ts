export { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
export { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
