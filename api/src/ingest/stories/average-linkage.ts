/** A weight for each term. */
export type Vector = Map<string, number>;

type Member<Item> = { item: Item; vector: Vector; cluster: Cluster<Item> };

/** `overlap` is scratch space for `nearestTo`. */
type Cluster<Item> = { members: Member<Item>[]; isOpen: boolean; overlap: number };

type Holders<Item> = Map<string, { member: Member<Item>; weight: number }[]>;

function sumOf<Item>({ members }: Cluster<Item>): Vector {
  const sum: Vector = new Map();
  for (const { vector } of members) {
    for (const [term, weight] of vector) sum.set(term, weight + (sum.get(term) ?? 0));
  }
  return sum;
}

function holdersByTerm<Item>(clusters: Cluster<Item>[]): Holders<Item> {
  const holders: Holders<Item> = new Map();
  for (const member of clusters.flatMap(({ members }) => members)) {
    for (const [term, weight] of member.vector) {
      if (!holders.has(term)) holders.set(term, []);
      holders.get(term)?.push({ member, weight });
    }
  }
  return holders;
}

/** Compares only the clusters that share a term with this one. */
function nearestTo<Item>(
  cluster: Cluster<Item>,
  holders: Holders<Item>,
  threshold: number,
): Cluster<Item> | null {
  const overlapping: Cluster<Item>[] = [];
  for (const [term, ownWeight] of sumOf(cluster)) {
    for (const { member, weight } of holders.get(term) ?? []) {
      if (member.cluster.overlap === 0) overlapping.push(member.cluster);
      member.cluster.overlap += ownWeight * weight;
    }
  }
  let nearest = null;
  let best = threshold;
  for (const other of overlapping) {
    const similarity = other.overlap / (other.members.length * cluster.members.length);
    other.overlap = 0;
    if (other !== cluster && other.isOpen && similarity > best)
      [nearest, best] = [other, similarity];
  }
  return nearest;
}

function join<Item>(cluster: Cluster<Item>, other: Cluster<Item>): void {
  for (const member of other.members) member.cluster = cluster;
  cluster.members.push(...other.members.splice(0));
  other.isOpen = false;
}

function mostTypicalFirst<Item>(cluster: Cluster<Item>): Item[] {
  const sum = sumOf(cluster);
  return cluster.members
    .map(({ item, vector }) => ({
      item,
      fit: [...vector].reduce((total, [term, weight]) => total + weight * (sum.get(term) ?? 0), 0),
    }))
    .sort((a, b) => b.fit - a.fit)
    .map(({ item }) => item);
}

/**
 * Joins clusters while the mean similarity between their members is above `threshold`, by the
 * nearest-neighbour chain algorithm. Each cluster starts with its most typical item.
 */
export function averageLinkage<Item>(vectors: Map<Item, Vector>, threshold: number): Item[][] {
  const clusters = Array.from(vectors, ([item, vector]) => {
    const cluster: Cluster<Item> = { members: [], isOpen: true, overlap: 0 };
    cluster.members.push({ item, vector, cluster });
    return cluster;
  });
  const holders = holdersByTerm(clusters);

  for (const start of clusters) {
    const chain: Cluster<Item>[] = [];
    while (start.isOpen) {
      const cluster = chain.pop() ?? start;
      const nearest = nearestTo(cluster, holders, threshold);
      if (!nearest) cluster.isOpen = false;
      else if (!chain.includes(nearest)) chain.push(cluster, nearest);
      else {
        // Usually the last link, but a tie can point further back.
        chain.length = chain.indexOf(nearest);
        join(nearest, cluster);
      }
    }
  }
  return clusters.filter(({ members }) => members.length > 0).map(mostTypicalFirst);
}
