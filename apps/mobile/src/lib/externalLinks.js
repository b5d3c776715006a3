import { Linking } from 'react-native';

export const dialPhone = (phone) => Linking.openURL(`tel:${phone}`);

export function openInMapsApp({ lat, lng }) {
  return Linking.openURL(`https://www.google.com/maps/search/?api=1&query=${lat},${lng}`);
}
