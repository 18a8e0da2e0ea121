import { Image, StyleSheet, View } from 'react-native';
import mark from '@assets/mark.png';
import { colour } from '@/theme/tokens';

/** The same picture as the native splash screen, kept up until the data is read. */
export function Splash() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.splash}>
      <Image source={mark} style={styles.mark} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colour.canvas,
  },
  mark: { width: 200, height: 200 },
});
