// A browser has no such task, and its import would pull guidance into the first visit.
export {};
