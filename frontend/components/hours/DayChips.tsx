import type { MirrorDay } from '@prumo/core/contracts/hours/mirror';
import type { Mark } from '@prumo/core/rules/hours/settled-day';
import { useFormat } from '../../hooks/useFormat';
import { Row } from '../layouts/Stack';
import { directionAt, PunchChip } from './PunchChip';

export type ChippedDay = Pick<MirrorDay, 'marks'> &
  Partial<Pick<MirrorDay, 'punches' | 'disregarded'>>;

/** A chip for each of a day's marks, then its disregarded punches. Put it in a wrapping `Row`. */
export function DayChips({ day: { marks, punches = [], disregarded = [] } }: { day: ChippedDay }) {
  const { time } = useFormat();
  const noteOf = ({ punchId }: Mark) => {
    if (punchId === null) return 'preassigned';
    return punches.find(({ id }) => id === punchId)?.source === 'manual' ? 'manual' : undefined;
  };
  // Lines break between pairs, so that an exit stays beside its entry.
  const pairs = marks.flatMap((_, index) =>
    index % 2 === 0 ? [marks.slice(index, index + 2)] : [],
  );
  return (
    <>
      {pairs.map((pair, number) => (
        <Row key={number} wrap gap={6} style={{ maxWidth: '100%' }}>
          {pair.map((mark, index) => (
            <PunchChip
              key={index}
              time={time(mark.at)}
              direction={directionAt(index)}
              note={noteOf(mark)}
            />
          ))}
        </Row>
      ))}
      {disregarded.map(({ id, at }) => (
        <PunchChip key={id} time={time(at)} note="disregarded" />
      ))}
    </>
  );
}
