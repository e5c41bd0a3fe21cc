import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Button } from '../../../ui/Button';
import { Pills } from '../../../ui/Pills';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Pad } from '../drawing/Picture';
import { onPaper, sketchDrawing, sketchSize } from '../drawing/shapes';
import { useStatementTexts } from '../screen-texts';
import { roads, sides, type Placement, type Side, type Sketch, type Stroke } from '../statement';
import type { StepProps } from './step';

const nudges = [
  { name: 'toLeft', glyph: ArrowLeft, by: [-10, 0] },
  { name: 'up', glyph: ArrowUp, by: [0, -10] },
  { name: 'down', glyph: ArrowDown, by: [0, 10] },
  { name: 'toRight', glyph: ArrowRight, by: [10, 0] },
] as const;

const place = (sketch: Sketch, side: Side, change: Partial<Placement>): Sketch => ({
  ...sketch,
  vehicles: { ...sketch.vehicles, [side]: { ...sketch.vehicles[side], ...change } },
});

function touched(sketch: Sketch, tool: Side | 'pen', stroke: Stroke | null): Sketch {
  const at = stroke?.at(-1);
  if (!stroke || !at) return sketch;
  return tool === 'pen'
    ? { ...sketch, strokes: [...sketch.strokes, stroke] }
    : place(sketch, tool, { at });
}

/** The buttons do all that dragging does, for those who cannot drag. */
function VehicleControls({
  side,
  value,
  onChange,
}: Omit<StepProps<Sketch>, 'next'> & { side: Side }) {
  const t = useStatementTexts();
  const { at, heading } = value.vehicles[side];
  const change = (placement: Partial<Placement>) => onChange(place(value, side, placement));
  return (
    <Row gap="s" wrap>
      {nudges.map(({ name, glyph, by }) => (
        <Button
          key={name}
          kind="secondary"
          iconOnly
          glyph={glyph}
          label={t(name)}
          onPress={() => change({ at: onPaper([at[0] + by[0], at[1] + by[1]], sketchSize) })}
        />
      ))}
      <Button
        kind="secondary"
        grow
        glyph={RotateCw}
        label={t('turn', { side })}
        onPress={() => change({ heading: (heading + 45) % 360 })}
      />
    </Row>
  );
}

export function SketchStep({ value, onChange, next }: StepProps<Sketch>) {
  const t = useStatementTexts();
  const [tool, setTool] = useState<Side | 'pen'>('A');
  return (
    <>
      <Text colour="muted">{t('sketchHint')}</Text>
      <Pills
        label={t('road')}
        options={roads.map((road) => ({ value: road, label: t(road) }))}
        value={value.road}
        onChange={(road) => onChange({ ...value, road })}
      />
      <Stack gap="m">
        <Pad
          label={t('sketchLabel')}
          draw={(stroke) => sketchDrawing(touched(value, tool, stroke))}
          onStroke={(stroke) => onChange(touched(value, tool, stroke))}
        />
        <Pills
          label={t('tool')}
          options={[
            ...sides.map((side) => ({ value: side, label: t('moveSide', { side }) })),
            { value: 'pen', label: t('pen') },
          ]}
          value={tool}
          onChange={setTool}
        />
        {tool === 'pen' ? (
          <Button
            kind="secondary"
            glyph={Undo2}
            label={t('undo')}
            disabled={value.strokes.length === 0}
            onPress={() => onChange({ ...value, strokes: value.strokes.slice(0, -1) })}
          />
        ) : (
          <VehicleControls side={tool} value={value} onChange={onChange} />
        )}
      </Stack>
      <Button label={next.label} onPress={next.go} />
    </>
  );
}
