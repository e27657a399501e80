/** Returns the route that opens `estimate` at the step it has reached. Each takes `{estimateId}`. */
export function getEstimateRouteName({ status, total, scopeText }) {
  if (status !== 'draft') {
    return 'EstimateDetail';
  }
  return total > 0 || scopeText ? 'Editor' : 'Capture';
}
