/** What tells a company from the firm's other branches, on screen. */
export const branchNameOf = (company: { name: string; nickname?: string | null }): string =>
  company.nickname ?? company.name;
