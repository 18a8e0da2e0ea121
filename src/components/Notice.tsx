import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { radius, space, tones } from '@/theme/tokens';
import { TriangleAlert } from './icons';
import { Row } from './Row';
import { Txt } from './Txt';

/** iOS has no live regions, so a message that appears has to be spoken by hand. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

interface NoticeProps {
  text: string;
  tone?: 'caution' | 'danger';
}

export function Notice({ text, tone = 'caution' }: NoticeProps) {
  const { text: color, ground } = tones[tone];
  return (
    <Row style={[styles.notice, { backgroundColor: ground }]}>
      <TriangleAlert size={24} color={color} style={styles.icon} />
      <Txt kind="large" color={color} role={tone === 'danger' ? 'alert' : undefined}>
        {text}
      </Txt>
    </Row>
  );
}

/** Shows why an action failed, if it did. */
export function Problem({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  return message ? <Notice tone="danger" text={message} /> : null;
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.md },
  icon: { flexShrink: 0 },
});
