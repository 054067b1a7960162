import { G, Line, Rect } from 'react-native-svg';
import { colors } from '#shared/theme';
import { ChartFrame } from './ChartFrame.jsx';
import { ChartLabel, LABEL_CHARACTER_WIDTH, LABEL_GAP, LABEL_ROW_HEIGHT } from './ChartLabel.jsx';

const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.7;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 5;

/**
 * Each bar is `{ value, label, valueLabel, color, plannedValue, plannedColor, isCurrent }`; only `value`
 * is required. `plannedValue` is an outline behind the bar, and `goalValue` a dashed line across the chart.
 * `description` gives the values in words for screen readers.
 */
export function BarChart({ bars, goalValue = 0, description, height = 130 }) {
  const maxValue = Math.max(1, goalValue, ...bars.map((bar) => Math.max(bar.value, bar.plannedValue ?? 0)));
  const baselineY = height - LABEL_ROW_HEIGHT;
  const getY = (value) =>
    baselineY - Math.max(MIN_BAR_HEIGHT, (value / maxValue) * (baselineY - LABEL_ROW_HEIGHT));

  function renderBar(bar, index, slotWidth) {
    const { value, plannedValue = 0, color = colors.text, plannedColor = color } = bar;
    const centerX = (index + 0.5) * slotWidth;
    const width = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
    // Keeps a wide value label on the first or last bar inside the chart.
    const labelInset = (String(bar.valueLabel ?? '').length * LABEL_CHARACTER_WIDTH) / 2;
    const valueLabelX = Math.min(Math.max(centerX, labelInset), slotWidth * bars.length - labelInset);
    const getRect = (amount) => ({
      x: centerX - width / 2,
      y: getY(amount),
      width,
      height: baselineY - getY(amount),
    });
    return (
      <G key={index}>
        {plannedValue > 0 && (
          <Rect
            {...getRect(plannedValue)}
            rx={BAR_RADIUS}
            fill={plannedColor}
            fillOpacity={0.14}
            stroke={plannedColor}
          />
        )}
        {value > 0 && <Rect {...getRect(value)} rx={BAR_RADIUS} fill={color} />}
        {value + plannedValue === 0 && <Rect {...getRect(0)} rx={MIN_BAR_HEIGHT / 2} fill={colors.outline} />}
        <ChartLabel
          x={valueLabelX}
          y={getY(Math.max(value, plannedValue)) - LABEL_GAP}
          isEmphasized={bar.isCurrent}
        >
          {bar.valueLabel}
        </ChartLabel>
        <ChartLabel x={centerX} y={height - LABEL_GAP / 2} isEmphasized={bar.isCurrent}>
          {bar.label}
        </ChartLabel>
      </G>
    );
  }

  function renderContent(width) {
    const goalY = getY(goalValue);
    return (
      <>
        {goalValue > 0 && (
          <Line
            x1={0}
            x2={width}
            y1={goalY}
            y2={goalY}
            stroke={colors.supportingText}
            strokeDasharray="4 4"
          />
        )}
        {bars.map((bar, index) => renderBar(bar, index, width / bars.length))}
      </>
    );
  }

  return <ChartFrame description={description} height={height} renderContent={renderContent} />;
}
