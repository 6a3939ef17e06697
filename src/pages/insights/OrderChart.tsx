import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline, Rect, Text } from 'react-native-svg';
import type { OrderSeries } from '../../domain/insightFigures';
import { NO_MONEY, type Money } from '../../domain/money';
import { useFormats } from '../../hooks/contexts';
import { colors } from '../../theme/tokens';
import { fonts } from '../../theme/typography';

const HEIGHT = 190;
const INSET = 5;
const LINE_AREA = { top: 18, bottom: 124 };
const BAR_AREA = { top: 134, bottom: 172 };
const AXIS_DAYS = [1, 8, 15, 22];
const LABEL_PROPS = { fontFamily: fonts[500], fontSize: 11, fill: colors.secondary };

/** Maps `amount`, from 0 to `maxAmount`, to a y coordinate in `area`. */
function scaleAmount(amount: Money, maxAmount: number, area: typeof LINE_AREA): number {
  return area.bottom - (Number(amount) / (maxAmount || 1)) * (area.bottom - area.top);
}

/** Draws the running total against the target's pace, above daily bars that have their own scale. */
export function OrderChart({
  series: { points, dayCount },
  orderTarget,
}: {
  series: OrderSeries;
  orderTarget: Money;
}): ReactNode {
  const format = useFormats();
  const [width, setWidth] = useState(0);
  const orderTotal = points.at(-1)?.runningTotal ?? NO_MONEY;
  const maxTotal = Number(orderTarget) > Number(orderTotal) ? orderTarget : orderTotal;
  const maxDayTotal = Math.max(0, ...points.map((point) => Number(point.orderTotal)));

  const dayWidth = (width - 2 * INSET) / dayCount;
  const getX = (elapsedDays: number): number => INSET + elapsedDays * dayWidth;
  const getY = (amount: Money): number => scaleAmount(amount, Number(maxTotal), LINE_AREA);
  const monthExtent = { x1: getX(0), x2: getX(dayCount) };
  const linePoints = [NO_MONEY, ...points.map(({ runningTotal }) => runningTotal)]
    .map((amount, elapsedDays) => `${getX(elapsedDays)},${getY(amount)}`)
    .join(' ');

  return (
    <View
      aria-hidden
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {dayWidth > 0 && (
        <Svg width={width} height={HEIGHT}>
          {[LINE_AREA.top, LINE_AREA.bottom, BAR_AREA.bottom].map((y) => (
            <Line key={y} {...monthExtent} y1={y} y2={y} stroke={colors.hairline} />
          ))}
          {Number(maxTotal) > 0 && (
            <Text {...LABEL_PROPS} x={INSET} y={LINE_AREA.top - 6}>
              {format.roundMoney(maxTotal)}
            </Text>
          )}
          <Polygon
            points={`${linePoints} ${getX(points.length)},${LINE_AREA.bottom}`}
            fill={colors.accentWash}
          />
          {Number(orderTarget) > 0 && (
            <Line
              {...monthExtent}
              y1={LINE_AREA.bottom}
              y2={getY(orderTarget)}
              stroke={colors.heading}
              strokeWidth={1.5}
              strokeDasharray={[5, 4]}
            />
          )}
          <Polyline
            points={linePoints}
            fill="none"
            stroke={colors.accent}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={getX(points.length)} cy={getY(orderTotal)} r={INSET} fill={colors.accent} />
          {points.map((point, index) => {
            const top = scaleAmount(point.orderTotal, maxDayTotal, BAR_AREA);
            return (
              <Rect
                key={point.date}
                x={getX(index + 0.15)}
                y={top}
                width={dayWidth * 0.7}
                height={BAR_AREA.bottom - top}
                rx={2}
                fill={colors.glow}
              />
            );
          })}
          {[...AXIS_DAYS, dayCount].map((day) => (
            <Text key={day} {...LABEL_PROPS} x={getX(day - 0.5)} y={HEIGHT - 3} textAnchor="middle">
              {format.number(day)}
            </Text>
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT, pointerEvents: 'none' } });
