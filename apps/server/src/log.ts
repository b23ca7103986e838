import winston from 'winston';

export const createLog = (level: string) =>
  winston.createLogger({
    level,
    silent: level === 'silent',
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
  });

export type Log = ReturnType<typeof createLog>;
