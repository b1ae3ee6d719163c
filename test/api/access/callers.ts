// Who may make a call. In each case the records belong to `self`, an employee of `ownManager`.

export const admins = ['admin'];
export const theirLeaders = ['ownManager', 'admin'];
export const selfAndLeaders = ['self', ...theirLeaders];

// For calls that name no record, where another company's admin acts on their own company.
export const anyAdmin = ['admin', 'otherCompany'];
export const anyLeader = ['ownManager', 'otherManager', ...anyAdmin];
export const anyPerson = ['self', 'colleague', ...anyLeader];
export const everyone = [...anyPerson, 'terminal', 'nobody'];
