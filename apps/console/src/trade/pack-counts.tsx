import type { ReactElement } from 'react';
import { useFormats } from '../kit';

/** "2 Carton + 1 Box" */
export function PackCounts({ packs }: { packs: { name: string; count: number }[] }): ReactElement {
  const formats = useFormats();
  return (
    <>
      {packs.map(({ name, count }, index) => (
        <span key={name} style={{ whiteSpace: 'nowrap' }}>
          {index > 0 && ' + '}
          <b>{formats.number(count)}</b> <bdi>{name}</bdi>
        </span>
      ))}
    </>
  );
}
