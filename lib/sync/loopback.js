/** True of a host name or socket address that can only be this computer. */
export const isLoopback = host => /^(localhost|\[?::1\]?|(::ffff:)?127(\.\d{1,3}){3})$/i.test(host);
