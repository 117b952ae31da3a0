import { CurveAverages, type Series, type SidedCurve } from 'drywake-core';
import { useEffect, useState } from 'react';

const STROKES_AT_A_TIME = 500;

/** A session's average curves, empty until they are ready. They are decoded in slices, between frames. */
export function useCurveAverages(series: Series): SidedCurve[] {
  const [curves, setCurves] = useState<SidedCurve[]>([]);
  useEffect(() => {
    const averages = new CurveAverages();
    function addFrom(first: number): void {
      const slice = series.strokes.slice(first, first + STROKES_AT_A_TIME);
      slice.forEach(({ side }, offset) => averages.add(side, series.curveAt(first + offset)));
      if (slice.length > 0) timer = setTimeout(() => addFrom(first + slice.length));
      else setCurves(averages.curves);
    }
    let timer = setTimeout(() => addFrom(0));
    return () => clearTimeout(timer);
  }, [series]);
  return curves;
}
