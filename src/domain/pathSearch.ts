// A deterministic ruin-and-recreate search, with 2-opt, for a short open path from a fixed start.

/** Symmetric distances between nodes. Node 0 is the start. */
type DistanceMatrix = readonly (readonly number[])[];

/** Node indexes in travel order. No step moves the first or the last. */
type Path = number[];

type RandomIndexGenerator = (length: number) => number;

const ITERATION_COUNT = 300;
/** A smaller gain is rounding error, and accepting it could loop forever. */
const MIN_GAIN = 1e-6;

/** The Park-Miller generator with a fixed seed. Its products are exact in a double. */
function createRandomIndexGenerator(): RandomIndexGenerator {
  let state = 1;
  return (length) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % length;
  };
}

function getPathLength(distances: DistanceMatrix, path: Path): number {
  let length = 0;
  for (let index = 1; index < path.length; index++)
    length += distances[path[index - 1]!]![path[index]!]!;
  return length;
}

/** Inserts `node` into `path` at the index that adds the least length. */
function insertNode(distances: DistanceMatrix, path: Path, node: number): void {
  const fromNode = distances[node]!;
  let bestIndex = 1;
  let bestCost = Infinity;
  for (let index = 1; index < path.length; index++) {
    const previous = path[index - 1]!;
    const next = path[index]!;
    const cost = fromNode[previous]! + fromNode[next]! - distances[previous]![next]!;
    if (cost < bestCost) {
      bestCost = cost;
      bestIndex = index;
    }
  }
  path.splice(bestIndex, 0, node);
}

/** Removes a random segment from `path`, then inserts its nodes again in random order. */
function rebuildRandomSegment(
  distances: DistanceMatrix,
  path: Path,
  getRandomIndex: RandomIndexGenerator,
): void {
  const movableCount = path.length - 2;
  const segmentLength = 1 + getRandomIndex(movableCount);
  const segmentStart = 1 + getRandomIndex(movableCount - segmentLength + 1);
  const removedNodes = path.splice(segmentStart, segmentLength);
  while (removedNodes.length > 0) {
    const [node] = removedNodes.splice(getRandomIndex(removedNodes.length), 1);
    insertNode(distances, path, node!);
  }
}

/** Reverses segments of `path` until no reversal shortens it. */
function applyTwoOpt(distances: DistanceMatrix, path: Path): void {
  const endIndex = path.length - 1;
  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (let firstIndex = 1; firstIndex < endIndex; firstIndex++) {
      const fromPrevious = distances[path[firstIndex - 1]!]!;
      const fromFirst = distances[path[firstIndex]!]!;
      const entryLength = fromPrevious[path[firstIndex]!]!;
      for (let lastIndex = firstIndex + 1; lastIndex < endIndex; lastIndex++) {
        const last = path[lastIndex]!;
        const next = path[lastIndex + 1]!;
        const gain = entryLength + distances[last]![next]! - fromPrevious[last]! - fromFirst[next]!;
        if (gain > MIN_GAIN) {
          const segment = path.slice(firstIndex, lastIndex + 1);
          path.splice(firstIndex, segment.length, ...segment.reverse());
          hasImproved = true;
          break;
        }
      }
    }
  }
}

/**
 * Returns a permutation of `initialOrder`, the nodes to visit after node 0, whose path is no longer.
 * The order changes only if the path gets shorter.
 */
export function searchShortestPath(
  nodeDistances: DistanceMatrix,
  initialOrder: readonly number[],
): number[] {
  // A sentinel at distance 0 from every node ends the path, so any node can be the last real one.
  const sentinel = nodeDistances.length;
  const distances = nodeDistances.map((row) => [...row, 0]);
  const getRandomIndex = createRandomIndexGenerator();

  let bestPath = [0, ...initialOrder, sentinel];
  let bestLength = getPathLength(distances, bestPath);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const path = bestPath.slice();
    rebuildRandomSegment(distances, path, getRandomIndex);
    applyTwoOpt(distances, path);
    const length = getPathLength(distances, path);
    if (bestLength - length > MIN_GAIN) {
      bestPath = path;
      bestLength = length;
    }
  }
  return bestPath.slice(1, -1);
}
