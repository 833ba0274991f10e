import { Text as NativeText } from 'react-native';
import { Text } from '../../../ui';

const GROUPED_NUMBER_PATTERN = /^\d{1,26}$/;
const DIGIT_WIDTH_EM = 0.6;
const CAPITAL_WIDTH_EM = 0.66;
const GROUP_GAP_EM = 0.35;
const MIN_FONT_SIZE = 16;

/** EAN-13 is grouped as it is printed on a card. No other number ends in a group of one. */
function splitDigitGroups(digits: string): string[] {
  if (digits.length === 13) return [digits.slice(0, 1), digits.slice(1, 7), digits.slice(7)];
  return digits.length <= 6 ? [digits] : (digits.match(/.{4}(?=..)|.+/g) ?? []);
}

interface CardNumberProps {
  text: string;
  width: number;
  maxFontSize: number;
  maxLineCount?: number;
}

/** Shows the digits in groups on one line. The gaps are not part of the copied text. */
export function CardNumber({ text, width, maxFontSize, maxLineCount }: CardNumberProps) {
  const textProps = { selectable: true, align: 'center', weight: 'medium' } as const;
  if (!GROUPED_NUMBER_PATTERN.test(text)) {
    const fontSize = Math.min(
      Math.max(Math.floor(width / (text.length * CAPITAL_WIDTH_EM)), MIN_FONT_SIZE),
      maxFontSize,
    );
    return (
      <Text
        {...textProps}
        numberOfLines={maxLineCount}
        // A text above the minimum size already fills its line.
        maxFontSizeMultiplier={fontSize > MIN_FONT_SIZE ? 1 : undefined}
        style={{ width, fontSize, lineHeight: 1.25 * fontSize }}
      >
        {text}
      </Text>
    );
  }

  const groups = splitDigitGroups(text);
  const widthEm = text.length * DIGIT_WIDTH_EM + groups.length * GROUP_GAP_EM;
  const fontSize = Math.min(Math.floor(width / widthEm), maxFontSize);
  return (
    <Text
      {...textProps}
      isTabular
      maxFontSizeMultiplier={1}
      style={{ width, fontSize, lineHeight: 1.25 * fontSize }}
    >
      {groups.map((group, index) => (
        <NativeText key={index}>
          {group.slice(0, -1)}
          <NativeText
            style={index < groups.length - 1 && { letterSpacing: GROUP_GAP_EM * fontSize }}
          >
            {group.slice(-1)}
          </NativeText>
        </NativeText>
      ))}
    </Text>
  );
}
