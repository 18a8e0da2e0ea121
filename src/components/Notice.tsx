import { StyleSheet } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, space, tones } from '@/theme/tokens';
import { TriangleAlert } from './icons';
import { Fill, Row } from './Row';
import { Txt } from './Txt';

interface NoticeProps {
  /** Any further lines are details, in smaller type. */
  text: string;
  tone?: 'caution' | 'danger';
}

export function Notice({ text, tone = 'caution' }: NoticeProps) {
  const { text: color, ground } = tones[tone];
  return (
    <Row style={[styles.notice, { backgroundColor: ground }]}>
      <TriangleAlert size={24} color={color} style={styles.icon} />
      <Fill role={tone === 'danger' ? 'alert' : undefined}>
        {text.split('\n').map((line, index) => (
          <Txt key={line} kind={index === 0 ? 'large' : 'body'} color={color}>
            {line}
          </Txt>
        ))}
      </Fill>
    </Row>
  );
}

/** Shows why an action failed, if it did. `isBare` is for the little room above a keyboard. */
export function Problem({ message, isBare }: { message: string | undefined; isBare?: boolean }) {
  useAnnouncement(message);
  if (message && isBare) {
    return (
      <Txt kind="small" role="alert" color={tones.danger.text}>
        {message}
      </Txt>
    );
  }
  return message ? <Notice tone="danger" text={message} /> : null;
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.md },
  icon: { flexShrink: 0 },
});
