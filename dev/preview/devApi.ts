import axios from 'axios';

/** The controls of the server's stand-ins. */
export const devApi = axios.create({ baseURL: '/dev' });
