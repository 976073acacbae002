/** One word with a digit and no lowercase letter. */
const CODE_PATTERN = /^(?=.*\d)[A-Z\d/-]+$/;

export interface NewItemFields {
  code?: string;
  name?: string;
}

/** Decides whether search text that matched no item is a new item's code or its name. */
export function classifyQuery(query: string): NewItemFields {
  return CODE_PATTERN.test(query) ? {code: query} : {name: query};
}
