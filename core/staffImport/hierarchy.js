/**
 * Climbs from each of `ids` through `approverOf`, visiting nobody twice. Answers those who are `inLoops`, and
 * everyone met, `topDown`.
 */
export function climb(ids, approverOf) {
  const met = new Set();
  const inLoops = new Set();
  const topDown = [];
  for (const start of ids) {
    const path = [];
    let id = start;
    for (; id && !met.has(id); id = approverOf(id)) {
      met.add(id);
      path.push(id);
    }
    if (path.includes(id)) for (const member of path.slice(path.indexOf(id))) inLoops.add(member);
    while (path.length > 0) topDown.push(path.pop());
  }
  return { inLoops, topDown };
}
