export interface RequestTracker {
  /** Supersedes all earlier requests. The result returns whether this request is still the latest. */
  beginRequest(): () => boolean;
}

/** Lets asynchronous work notice, after each `await`, that something newer was asked for. */
export function createRequestTracker(): RequestTracker {
  let latestRequestId = 0;
  return {
    beginRequest() {
      const requestId = ++latestRequestId;
      return () => requestId === latestRequestId;
    },
  };
}
