import { App } from '../App';
import { getDevApiUrl } from './apiUrl';
import { createPreviewAdapters } from './fakes';
import './preview.css';

// docs/testing.md lists the query parameters.
const parameters = new URLSearchParams(location.search);
const adapters = createPreviewAdapters(parameters);
const apiUrl = parameters.get('api') ?? getDevApiUrl(location.host);

export default function PreviewRoot() {
  return <App adapters={adapters} apiUrl={apiUrl} />;
}
