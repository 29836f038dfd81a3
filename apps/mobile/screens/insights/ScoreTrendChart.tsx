import { MOCK_QUESTION_COUNT } from '@hardhat-ready/content';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { FONTS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { getScoreTicks } from '@/domain/insights';
import { isPassingScore, MOCK_PASS_MARK } from '@/domain/mockExam';

const HEIGHT = 150;
const AXIS_WIDTH = 26;
/** Keeps the outermost points and tick labels inside the drawing. */
const INSET = 10;
const LABEL_SIZE = 12;
/** With more scores than this, points are drawn smaller so that they do not touch. */
const MAX_LARGE_POINT_COUNT = 10;

/** `scores` are oldest first and must not be empty. */
export function ScoreTrendChart({ scores }: { scores: readonly number[] }): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const ticks = getScoreTicks(scores);
  const minScore = Math.min(...ticks);

  function getX(index: number): number {
    const fraction = scores.length === 1 ? 0.5 : index / (scores.length - 1);
    return AXIS_WIDTH + INSET + fraction * (width - AXIS_WIDTH - 2 * INSET);
  }

  function getY(score: number): number {
    const fraction = (MOCK_QUESTION_COUNT - score) / (MOCK_QUESTION_COUNT - minScore);
    return INSET + fraction * (HEIGHT - 2 * INSET);
  }

  const linePoints = scores.map((score, index) => `${getX(index)},${getY(score)}`).join(' ');
  const baselineY = getY(minScore);
  const areaPoints = `${getX(0)},${baselineY} ${linePoints} ${getX(scores.length - 1)},${baselineY}`;
  const passY = getY(MOCK_PASS_MARK);
  return (
    <View
      accessible
      role="img"
      aria-label={`Mock scores, oldest first: ${scores.join(', ')}. Pass mark ${MOCK_PASS_MARK}.`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          {ticks.map((tick) => (
            <Fragment key={tick}>
              <Line
                x1={AXIS_WIDTH}
                x2={width}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={colors.border}
              />
              <SvgText
                y={getY(tick) + LABEL_SIZE / 3}
                fill={colors.textSecondary}
                fontFamily={FONTS.regular}
                fontSize={LABEL_SIZE}
              >
                {tick}
              </SvgText>
            </Fragment>
          ))}
          <Polygon points={areaPoints} fill={colors.primary} fillOpacity={0.12} />
          <Line
            x1={AXIS_WIDTH}
            x2={width}
            y1={passY}
            y2={passY}
            stroke={colors.success}
            strokeWidth={1.5}
            strokeDasharray={[4, 4]}
          />
          <Polyline
            points={linePoints}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {scores.map((score, index) => (
            <Circle
              key={index}
              cx={getX(index)}
              cy={getY(score)}
              r={scores.length > MAX_LARGE_POINT_COUNT ? 3 : 4.5}
              fill={colors.surface}
              stroke={isPassingScore(score) ? colors.success : colors.primary}
              strokeWidth={2.5}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

export function PassLineSwatch(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={20} height={2}>
      <Line
        x2={20}
        y1={1}
        y2={1}
        stroke={colors.success}
        strokeWidth={2}
        strokeDasharray={[4, 4]}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
