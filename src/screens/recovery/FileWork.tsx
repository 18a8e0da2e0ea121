import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Txt } from '@/components/Txt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState } from '@/hooks/useAppStore';
import { colour, space } from '@/theme/tokens';

const WORDS = {
  saving: 'Preparing the backup…',
  opening: 'Checking the file…',
  restoring: 'Restoring…',
};

/** Not a dialog, because iOS cannot open a picker while one is closing. */
export function FileWork() {
  const text = useAppState(({ fileWork }) => (fileWork ? WORDS[fileWork] : undefined));
  useAnnouncement(text);
  if (!text) return null;
  return (
    <View style={styles.scrim}>
      <Card>
        <ActivityIndicator aria-label={text} size="large" color={colour.accent} />
        <Txt kind="largeBold" centred>
          {text}
        </Txt>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colour.scrim,
  },
});
