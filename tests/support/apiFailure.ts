/** Resolves with the failure of a rejected Api request, or null if it succeeded. */
export function readFailure(request) {
  return request.then(
    () => null,
    (error) => error.failure,
  );
}
