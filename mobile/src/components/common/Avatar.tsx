import type { Person } from '@nabura/domain/users';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';
import { MediaImage } from '../photos/MediaImage';
import { AppText } from './AppText';
import { Icon } from './Icon';

const AVATAR_TONES: Tone[] = ['building', 'event', 'challenge', 'place', 'idea', 'brand'];

interface AvatarProps {
  /** Null for a former member. */
  person: Person | null;
  size?: number;
}

function selectTone(person: Person | null): Tone {
  const toneIndex = person && parseInt(person.id.slice(-2), 16) % AVATAR_TONES.length;
  return AVATAR_TONES[toneIndex ?? -1] ?? 'neutral';
}

/** Returns the first code point of the first and last word. */
function getInitials(displayName: string): string {
  const [firstWord = '', ...otherWords] = displayName.split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map(([initial = '']) => initial.toUpperCase())
    .join('');
}

/** Decorative: the person's name stands beside it. */
export function Avatar({ person, size = 36 }: AvatarProps) {
  const tone = selectTone(person);
  const backgroundColor = useTheme().tones[tone].background;
  const initials = getInitials(person?.displayName ?? '');
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor };
  const initialsSize = { fontSize: size * 0.38, lineHeight: size * 0.5 };

  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      {initials ? (
        <AppText variant="badge" tone={tone} allowFontScaling={false} style={initialsSize}>
          {initials}
        </AppText>
      ) : (
        <Icon name="person-outline" size={size / 2} tone={tone} />
      )}
      {!!person?.avatarUrl && <MediaImage mediaUrl={person.avatarUrl} size="thumbnail" />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
