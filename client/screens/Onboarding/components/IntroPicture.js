import { Circle, G, Path, Rect, Svg } from "react-native-svg";
import { colors } from "../../../constants/theme";

const GLASS = "M0 0h44l-5 62a6 6 0 0 1-6 6H11a6 6 0 0 1-6-6z";

const Glass = ({ x, level, color, children }) => {
  const top = 62 - 54 * level;
  const inset = 4 + (top * 5) / 62;
  return (
    <G transform={`translate(${x} 14)`}>
      <Path d={`M${inset} ${top}H${44 - inset}L35 61a3 3 0 0 1-3 3H12a3 3 0 0 1-3-3z`} fill={color} />
      <Path d={GLASS} fill="none" stroke={colors.text} strokeWidth={2.5} strokeLinejoin="round" />
      {children}
    </G>
  );
};

const PICTURES = [
  [0.25, 0.5, 0.75, 1].map((level, week) => (
    <Glass key={week} x={8 + week * 60} level={level} color={colors.accent} />
  )),
  <G key="classes">
    <Glass x={28} level={0.9} color={colors.green}>
      <Circle cx={22} cy={40} r={7} fill={colors.night} />
    </Glass>
    <Glass x={98} level={0.9} color={colors.yellow}>
      <Path d="M22 32l8 14H14z" fill={colors.night} />
    </Glass>
    <Glass x={168} level={0.9} color={colors.red}>
      <Rect x={15.5} y={33.5} width={13} height={13} rx={2} fill={colors.night} />
    </Glass>
  </G>,
  <G key="private">
    <Circle cx={120} cy={48} r={47} fill={colors.accentWash} />
    <Rect
      x={96}
      y={8}
      width={48}
      height={80}
      rx={9}
      fill={colors.night}
      stroke={colors.text}
      strokeWidth={2.5}
    />
    <Path d="M112 45v-6a8 8 0 0 1 16 0v6" fill="none" stroke={colors.accentLight} strokeWidth={3} />
    <Rect x={107} y={44} width={26} height={20} rx={4} fill={colors.accent} />
    <Circle cx={120} cy={54} r={3} fill={colors.night} />
  </G>,
];

const IntroPicture = ({ index, height }) => (
  <Svg aria-hidden width="100%" height={height} viewBox="0 0 240 96">
    {PICTURES[index]}
  </Svg>
);

export default IntroPicture;
