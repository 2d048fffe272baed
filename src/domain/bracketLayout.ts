import { isStillToFinish } from './brackets';
import type { KnockoutMatch } from './types';

/** A position in units of one match. A row can be fractional. */
export type GridPosition = { column: number; row: number };
export type BracketNode = GridPosition & { match: KnockoutMatch };

export type BracketLayout = {
  nodes: BracketNode[];
  /** From each match to the one that its winner plays next. */
  connectors: { from: GridPosition; to: GridPosition }[];
  /** The titles of a double-elimination bracket, each `HEADING_ROW_SPAN` high. Empty for single elimination. */
  headings: { side: Side; row: number }[];
  columnCount: number;
  rowCount: number;
  /** The matches that `sources` connects to no other. */
  unlinkedMatches: KnockoutMatch[];
};

type Side = 'upper' | 'lower';

/** A match and, as children, the matches whose winners play it. */
type Tree = { match: KnockoutMatch; side: Side; height: number; children: Tree[] };

const HEADING_ROW_SPAN = 0.4;

function getSourceIds(match: KnockoutMatch, outcome: 'winner' | 'loser'): string[] {
  return match.sources.filter(source => source.outcome === outcome).map(source => source.matchId);
}

// A bracket reset takes both teams of the grand final, and is no part of the lower bracket.
function receivesLoser(match: KnockoutMatch): boolean {
  const winnerSourceIds = getSourceIds(match, 'winner');
  return getSourceIds(match, 'loser').some(matchId => !winnerSourceIds.includes(matchId));
}

function sortUpperFirst(trees: Tree[]): Tree[] {
  return [...trees.filter(tree => tree.side === 'upper'), ...trees.filter(tree => tree.side === 'lower')];
}

/** Each match has at most one parent, so a cycle in `sources` has no root and stays out of every tree. */
function buildTrees(matches: KnockoutMatch[]): Tree[] {
  const matchesById = new Map(matches.map(match => [match.id, match]));
  const parentsById = new Map(
    matches.flatMap(match => getSourceIds(match, 'winner').map(sourceId => [sourceId, match] as const)),
  );

  function buildTree(match: KnockoutMatch, parentSide: Side): Tree {
    const side = receivesLoser(match) ? 'lower' : parentSide;
    const children = [...new Set(getSourceIds(match, 'winner'))]
      .filter(sourceId => parentsById.get(sourceId) === match)
      .flatMap(sourceId => matchesById.get(sourceId) ?? [])
      .map(source => buildTree(source, side));
    const height = Math.max(0, ...children.map(child => child.height + 1));
    return { match, side, height, children: sortUpperFirst(children) };
  }

  function isLinked(match: KnockoutMatch): boolean {
    return (
      match.sources.some(source => matchesById.has(source.matchId)) ||
      matches.some(other => other.sources.some(source => source.matchId === match.id))
    );
  }

  const roots = matches.filter(match => !parentsById.has(match.id) && isLinked(match));
  return sortUpperFirst(roots.map(root => buildTree(root, 'upper')));
}

// A third-place match also receives losers, but it neither follows nor precedes a match of its own side.
function hasLowerBracket({ side, children }: Tree): boolean {
  return children.some(child => side === 'lower' || child.side === 'lower' || hasLowerBracket(child));
}

/** Lays a stage out from `sources` alone, so that its shape tells nothing about the results. */
export function layOutBracket(matches: KnockoutMatch[]): BracketLayout {
  const trees = buildTrees(matches);
  const isDoubleElimination = trees.some(hasLowerBracket);
  const nodes: BracketNode[] = [];
  const connectors: BracketLayout['connectors'] = [];
  const headings: BracketLayout['headings'] = [];
  let rowCount = 0;

  function allocateRow(side: Side): number {
    if (isDoubleElimination && headings.at(-1)?.side !== side) {
      headings.push({ side, row: rowCount });
      rowCount += HEADING_ROW_SPAN;
    }
    rowCount += 1;
    return rowCount - 1;
  }

  function positionTree({ match, side, children }: Tree, column: number): GridPosition {
    // The two brackets under a grand final both start in the first column, though one is shorter.
    const joinsSides = children.some(child => child.side !== side);
    const sources = children.map(child => positionTree(child, joinsSides ? child.height : column - 1));
    const row =
      sources.length === 0
        ? allocateRow(side)
        : sources.reduce((sum, source) => sum + source.row, 0) / sources.length;
    nodes.push({ match, column, row });
    connectors.push(...sources.map(from => ({ from, to: { column, row } })));
    return { column, row };
  }

  function getRootColumn({ match, height }: Tree): number {
    if (height > 0) return height;
    const loserSourceIds = getSourceIds(match, 'loser');
    const sources = nodes.filter(node => loserSourceIds.includes(node.match.id));
    return Math.max(0, ...sources.map(source => source.column + 1));
  }

  for (const tree of trees) positionTree(tree, getRootColumn(tree));

  return {
    nodes,
    connectors,
    headings,
    columnCount: Math.max(0, ...nodes.map(node => node.column + 1)),
    rowCount,
    unlinkedMatches: matches.filter(match => !nodes.some(node => node.match === match)),
  };
}

/** The column of the next match to finish, or else the first column. */
export function findCurrentColumn({ nodes }: BracketLayout): number {
  const [nextNode] = nodes
    .filter(node => isStillToFinish(node.match))
    .sort((a, b) => a.match.startTime.localeCompare(b.match.startTime));
  return nextNode?.column ?? 0;
}
