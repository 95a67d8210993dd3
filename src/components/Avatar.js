import { FIXED_SHAPE_FONT_SCALE } from '../constants/theme';
import { getInitials } from '../utils/text';
import { AppText } from './AppText';
import { Tile } from './Tile';

const TONES = ['blue', 'green', 'amber'];

function pickTone(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return TONES[checksum % TONES.length];
}

export function Avatar({ name, isMuted, size = 'avatar', isRound }) {
  const tone = isMuted ? 'grey' : pickTone(name);
  return (
    <Tile tone={tone} size={size} isRound={isRound}>
      <AppText
        variant={size === 'largeAvatar' ? 'header' : 'label'}
        color={tone}
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      >
        {getInitials(name)}
      </AppText>
    </Tile>
  );
}
