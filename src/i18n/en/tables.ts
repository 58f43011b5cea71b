export const tables = {title: 'Your tables'};
