export * from "./describeIssue";
export * from "./fields";
export * from "./replies";
