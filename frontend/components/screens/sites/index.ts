export { SiteEditor } from './SiteEditor';
export { SiteList } from './SiteList';
