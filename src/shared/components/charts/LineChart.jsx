import { Circle, Line, Path, Polyline } from 'react-native-svg';
import { colors } from '#shared/theme';
import { ChartFrame } from './ChartFrame.jsx';
import { ChartLabel, LABEL_CHARACTER_WIDTH, LABEL_GAP, LABEL_ROW_HEIGHT } from './ChartLabel.jsx';

const POINT_RADIUS = 3.5;
const DOT_DIAMETER = 4;
const PLOT_INSET = 10;
const LABEL_BASELINE_OFFSET = 4;
// Above this count the markers would overlap, so only highlighted points get one.
const MAX_MARKED_POINTS = 40;

function createScale(values, rangeStart, rangeEnd) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const getFraction = (value) => (max === min ? 0.5 : (value - min) / (max - min));
  return { min, max, toPixel: (value) => rangeStart + getFraction(value) * (rangeEnd - rangeStart) };
}

// A short segment with round caps draws a dot, so thousands of points need only one native view.
function createDotsPath(points) {
  return points.map(({ x, y }) => `M${x},${y}h0.1`).join('');
}

/**
 * Each point is `{ x, y, isHighlighted }`, in order of `x`. `isInverted` draws lower values higher, so
 * that faster times are up. `formatValue` labels the extremes of `y`; `startLabel` and `endLabel` those of `x`.
 * With `isScatter`, the line joins only the highlighted points and the others are dots.
 */
export function LineChart({
  points,
  formatValue,
  startLabel,
  endLabel,
  description,
  isInverted = false,
  isScatter = false,
  color = colors.text,
  highlightColor = color,
  height = 130,
}) {
  const baselineY = height - LABEL_ROW_HEIGHT;
  const yRange = [baselineY - PLOT_INSET, PLOT_INSET];
  const yScale = createScale(
    points.map((point) => point.y),
    ...(isInverted ? yRange.reverse() : yRange),
  );
  const plotLeft = formatValue(yScale.max).length * LABEL_CHARACTER_WIDTH + PLOT_INSET;

  function renderContent(width) {
    const xScale = createScale(
      points.map((point) => point.x),
      plotLeft + PLOT_INSET,
      width - PLOT_INSET,
    );
    const plotted = points.map((point) => ({
      ...point,
      x: xScale.toPixel(point.x),
      y: yScale.toPixel(point.y),
    }));
    const joined = plotted.filter((point) => point.isHighlighted || !isScatter);
    const marked = joined.filter((point) => point.isHighlighted || points.length <= MAX_MARKED_POINTS);
    return (
      <>
        <Line x1={plotLeft} x2={width} y1={baselineY} y2={baselineY} stroke={colors.outline} />
        {isScatter && (
          <Path d={createDotsPath(plotted)} stroke={color} strokeWidth={DOT_DIAMETER} strokeLinecap="round" />
        )}
        <Polyline
          points={joined.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={isScatter ? highlightColor : color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {marked.map(({ x, y, isHighlighted }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={POINT_RADIUS}
            fill={isHighlighted ? highlightColor : colors.card}
            stroke={isHighlighted ? highlightColor : color}
            strokeWidth={2}
          />
        ))}
        {[...new Set([yScale.min, yScale.max])].map((value) => (
          <ChartLabel key={value} x={0} y={yScale.toPixel(value) + LABEL_BASELINE_OFFSET} textAnchor="start">
            {formatValue(value)}
          </ChartLabel>
        ))}
        <ChartLabel x={plotLeft} y={height - LABEL_GAP / 2} textAnchor="start">
          {startLabel}
        </ChartLabel>
        <ChartLabel x={width} y={height - LABEL_GAP / 2} textAnchor="end">
          {endLabel}
        </ChartLabel>
      </>
    );
  }

  return <ChartFrame description={description} height={height} renderContent={renderContent} />;
}
