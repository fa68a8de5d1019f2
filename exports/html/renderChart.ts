import { round } from 'es-toolkit/math';

import { CHART_DASH_PATTERN, type Chart, type ChartShape } from '../../domain/charts/chart';
import { html, type Markup } from './html';

const formatLength = (value: number): number => round(value, 2);

function renderShape(shape: ChartShape): Markup {
  const color = `var(--${shape.color})`;
  switch (shape.kind) {
    case 'rect':
      return html`<rect
        x="${formatLength(shape.x)}"
        y="${formatLength(shape.y)}"
        width="${formatLength(shape.width)}"
        height="${formatLength(shape.height)}"
        rx="${formatLength(shape.radius)}"
        fill="${color}"
      />`;
    case 'line':
      return html`<polyline
        points="${shape.points.flat().map(formatLength).join(' ')}"
        fill="none"
        stroke="${color}"
        stroke-width="${shape.strokeWidth}"
        stroke-linejoin="round"
        stroke-dasharray="${shape.isDashed ? CHART_DASH_PATTERN : 'none'}"
      />`;
    case 'circle':
      return html`<circle
        cx="${formatLength(shape.x)}"
        cy="${formatLength(shape.y)}"
        r="${shape.radius}"
        fill="${color}"
      />`;
    case 'text':
      return html`<text
        x="${formatLength(shape.x)}"
        y="${formatLength(shape.y)}"
        text-anchor="${shape.anchor}"
        fill="${color}"
        >${shape.text}</text
      >`;
  }
}

/** Writes the geometry that ChartView draws in the app as SVG text. */
export function renderChart({ width, height, shapes }: Chart, label: string): Markup {
  return html`<svg class="chart" viewBox="0 0 ${width} ${height}" role="img" aria-label="${label}">
    ${shapes.map(renderShape)}
  </svg>`;
}
