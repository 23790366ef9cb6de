export default { en: {}, es: {} };
