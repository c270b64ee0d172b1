import dagre from '@dagrejs/dagre';

interface Point {
  x: number;
  y: number;
}

interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Arrow {
  from: string;
  to: string;
  label: string;
}

interface Layout {
  width: number;
  height: number;
  nodes: Box[];
  arrows: { line: string; head: string; label: string; labelBox: Box }[];
}

function boxOf({ x = 0, y = 0, width = 0, height = 0 }: Partial<Point & Box>): Box {
  return { left: x - width / 2, top: y - height / 2, width, height };
}

/** Curves through the midpoints, with the corners as handles. */
function curveThrough(points: Point[]): string {
  const steps = points.map(({ x, y }, index) => {
    const next = points[index + 1];
    if (index === 0 || !next) return `${index === 0 ? 'M' : 'L'}${x} ${y}`;
    return `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
  });
  return steps.join('');
}

function headOn(points: Point[]): string {
  const [before, tip] = points.slice(-2) as [Point, Point];
  const angle = Math.atan2(before.y - tip.y, before.x - tip.x);
  const barb = (turn: number): string =>
    `L${tip.x + 9 * Math.cos(angle + turn)} ${tip.y + 9 * Math.sin(angle + turn)}`;
  return `M${tip.x} ${tip.y}${barb(0.45)}${barb(-0.45)}Z`;
}

/** Text is not measured: its width is reckoned from its length, and it is cut to that. */
export function layOut(
  nodes: { key: string; label: string }[],
  arrows: Arrow[],
  isDownward: boolean,
): Layout {
  const graph = new dagre.graphlib.Graph({ multigraph: true });
  const size = {
    rankdir: isDownward ? 'TB' : 'LR',
    nodesep: 16,
    edgesep: 8,
    ranksep: 44,
    marginx: 4,
    marginy: 4,
    width: 0,
    height: 0,
  };
  const boxes = nodes.map(({ label }) => ({
    width: Math.min(200, Math.max(112, label.length * 9 + 32)),
    height: isDownward ? 44 : 38,
  }));
  const ways = arrows.map((arrow) => ({
    ...arrow,
    width: Math.min(120, arrow.label.length * 8 + 12),
    height: arrow.label.length > 12 ? 36 : 18,
    labelpos: 'c',
    points: [] as Point[],
  }));

  graph.setGraph(size);
  nodes.forEach(({ key }, index) => graph.setNode(key, boxes[index] ?? {}));
  ways.forEach((way, index) => graph.setEdge(way.from, way.to, way, String(index)));
  if (nodes.length > 0) dagre.layout(graph);

  return {
    width: size.width,
    height: size.height,
    nodes: boxes.map(boxOf),
    arrows: ways.map((way) => ({
      line: curveThrough(way.points),
      head: headOn(way.points),
      label: way.label,
      labelBox: boxOf(way),
    })),
  };
}
