// SEED
export function AiReportCard(_props: {
  kind: 'weekly' | 'monthly';
  range: { start: string; end: string };
}): null {
  return null;
}
