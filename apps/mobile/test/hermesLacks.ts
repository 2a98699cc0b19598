// `npm run typecheck` fails here if the app's `lib` comes to allow what would throw on a phone.

// @ts-expect-error Hermes lacks it
[2, 1].toSorted();
// @ts-expect-error Hermes lacks it
Object.groupBy([1], String);

[1].findLast(Boolean);
