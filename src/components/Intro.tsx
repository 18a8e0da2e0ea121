import { StyleSheet, View } from 'react-native';
import { colour, space } from '@/theme/tokens';
import { Emblem } from './Emblem';
import type { LucideIcon } from './icons';
import { Txt } from './Txt';

interface IntroProps {
  title: string;
  text: string;
  /** With an icon, the introduction is the whole page and stands in its middle. */
  icon?: LucideIcon;
}

export function Intro({ title, text, icon }: IntroProps) {
  return (
    <View style={[styles.intro, icon && styles.page]}>
      {icon && <Emblem icon={icon} />}
      <Txt kind="title" role="heading" centred>
        {title}
      </Txt>
      <Txt color={colour.softInk} centred>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.xs },
  page: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
});
