import { Circle, Path } from 'react-native-svg';

export function ProceedArtwork() {
  return (
    <>
      <Circle cx={152} cy={52} r={32} fill="#F0C977" opacity={0.2} />
      <Circle cx={152} cy={52} r={21} fill="#F0C977" />
      <Path d="M92 60Q118 46 150 62Q182 52 208 60A58 58 0 0 1 92 60Z" fill="#6FA79A" />
      <Path d="M96.3 82Q124 68 150 82T203.7 82A58 58 0 0 1 96.3 82Z" fill="#3E7E76" />
      <Path
        d="M148 61.5H154C146 68 172 72 170 86C169 98 160 104 166 115.7A58 58 0 0 1 128 113.7C128 96 154 92 154 82C154 74 138 68 148 61.5Z"
        fill="#F3EFE6"
      />
      <Path
        d="M116 44L126 70H106ZM188 52L196 74H180Z"
        fill="#2F6F67"
        stroke="#2F6F67"
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </>
  );
}
