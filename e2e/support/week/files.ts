/** The ten technicians whose every day is the same. Tom is t1, Jo is t2, and these follow. */
export const BAYS = [
  'Aisha Bello',
  'Callum Reid',
  'Ewa Zielinska',
  'Gareth Llewellyn-Pryce',
  'Imran Shah',
  'Leah Cole',
  'Marek Nowak',
  'Nia Morgan',
  'Rob Tanner',
  'Wei Chen',
];

export const MENU = `Name,Minutes,Parts Price,Labour Price
"Front brake pads, fitted",48,93.00,96.00`;

export const TYRES = `Size,Brand,Tier,Price,On hand,Fitting Minutes
205/55 R16 91V,Sailun,budget,89.00,8,18
205/55 R16 91V,Hankook,mid,118.50,4,18
205/55 R16 91V,Michelin,premium,165.00,4,18`;

const ORDERS = [
  '7001,A,KP19 RTA,Mr Sam Carter,7700900101,Major service,2.0,C,t1',
  '7001,B,KP19 RTA,Mr Sam Carter,7700900101,Brake fluid change,0.5,C,t1',
  '7002,A,LK68 XYZ,Ms Eve Long,7700900102,Timing belt,2.0,C,t2',
  '7002,B,LK68 XYZ,Ms Eve Long,7700900102,Water pump,1.0,C,t2',
  '7003,A,YD68 KLM,Mr Raj Patel,7700900103,Replace clutch,4.0,C,t1',
  '7003,B,YD68 KLM,Mr Raj Patel,7700900103,Recall: battery cable,1.0,W,t2',
  '7004,A,MV21 TRP,Mrs Kim Ward,7700900104,Remove cylinder head,6.0,C,t1',
  '7004,B,MV21 TRP,Mrs Kim Ward,7700900104,Refit cylinder head,4.0,C,t1',
  '7005,A,PX70 HDN,Mr Alex Moss,7700900105,Interim service,1.5,C,t2',
  '7005,B,PX70 HDN,Mr Alex Moss,7700900105,Cabin filter,0.5,C,t2',
  '7006,A,BN67 TUA,Ms Bea Hart,7700900106,Investigate noise,1.0,C,t1',
  '7006,B,BN67 TUA,Ms Bea Hart,7700900106,Road test,0.5,I,t1',
];

/** The DMS's export for a date: these orders of Tom's and Jo's, and one of eight hours for each other bay. */
export function morningFile(date: string, numbers: string[]) {
  const [year, month, day] = date.split('-');
  const routine = BAYS.flatMap((_, bay) =>
    [
      ['A', 'Used car preparation,5.0'],
      ['B', 'Fit tow bar,3.0'],
    ].map(([line, work]) => `9${day}${bay},${line},KT${day} RF${'ABCDEFGHJK'[bay]},,,${work},I,t${bay + 3}`),
  );
  const rows = [...ORDERS.filter((row) => numbers.includes(row.slice(0, 4))), ...routine];
  return [
    'RO No,Line,Reg No,Customer Name,Mobile,Description,Sold Hours,Pay Type,Tech No,Date',
    ...rows.map((row) => `${row},${day}/${month}/${year}`),
  ].join('\r\n');
}
