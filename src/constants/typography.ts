import type { TextStyle } from 'react-native';

export const FONTS = {
  'Pretendard-Regular': require('../assets/fonts/PretendardStd-Regular.otf'),
  'Pretendard-Medium': require('../assets/fonts/PretendardStd-Medium.otf'),
  'Pretendard-SemiBold': require('../assets/fonts/PretendardStd-SemiBold.otf'),
  'Pretendard-Bold': require('../assets/fonts/PretendardStd-Bold.otf'),
};

const face = (fontFamily: keyof typeof FONTS, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const TEXT_PRESETS = {
  title: face('Pretendard-Bold', 26, 32),
  keyNumber: { ...face('Pretendard-Bold', 22, 28), ...tabular },
  section: face('Pretendard-Bold', 18, 24),
  button: face('Pretendard-Bold', 16, 22),
  strong: face('Pretendard-SemiBold', 15, 21),
  amount: { ...face('Pretendard-SemiBold', 15, 21), ...tabular },
  body: face('Pretendard-Regular', 15, 21),
  label: face('Pretendard-SemiBold', 13, 18),
  meta: face('Pretendard-Regular', 13, 18),
  badge: face('Pretendard-SemiBold', 12, 16),
  tab: face('Pretendard-Medium', 12, 16),
};

export type TextPreset = keyof typeof TEXT_PRESETS;
