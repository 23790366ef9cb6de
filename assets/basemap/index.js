// Written by scripts/basemap/build.js.
import map0 from './dijon.zip';
import map1 from './madison.zip';
import map2 from './hamilton.zip';
import map3 from './turin.zip';
import map4 from './angers.zip';
import map5 from './gdansk.zip';
import map6 from './lille.zip';
import map7 from './szczecin.zip';
import map8 from './calgary.zip';
import map9 from './cincinnati.zip';
import map10 from './rennes.zip';
import map11 from './toronto.zip';
import map12 from './hiroshima.zip';
import map13 from './halifax.zip';
import map14 from './victoria.zip';
import map15 from './toulouse.zip';
import map16 from './zagreb.zip';
import map17 from './sofia.zip';
import map18 from './cleveland.zip';
import map19 from './pittsburgh.zip';
import map20 from './boston.zip';
import map21 from './rome.zip';
import map22 from './krakow.zip';
import map23 from './austin.zip';
import map24 from './durham.zip';
import map25 from './edmonton.zip';
import map26 from './poznan.zip';
import map27 from './atlanta.zip';
import map28 from './riverside.zip';
import map29 from './adelaide.zip';
import map30 from './seattle.zip';
import map31 from './philadelphia.zip';
import map32 from './minneapolis.zip';
import map33 from './denver.zip';
import map34 from './helsinki.zip';
import map35 from './salt-lake-city.zip';
import map36 from './brisbane.zip';
import map37 from './demo.zip';

export default [
    { asset: map0, bounds: [4.54, 46.88, 5.54, 47.75] },
    { asset: map1, bounds: [-89.92, 42.63, -88.88, 43.54] },
    { asset: map2, bounds: [-80.49, 42.8, -79.28, 43.7] },
    { asset: map3, bounds: [7.1, 44.58, 8.22, 45.55] },
    { asset: map4, bounds: [-1.18, 47.01, 0.05, 47.95] },
    { asset: map5, bounds: [18, 53.88, 19.29, 54.83] },
    { asset: map6, bounds: [2.43, 50.14, 3.63, 51.15] },
    { asset: map7, bounds: [13.95, 52.92, 15.14, 53.95] },
    { asset: map8, bounds: [-114.63, 50.49, -113.46, 51.54] },
    { asset: map9, bounds: [-85.15, 38.7, -83.9, 39.72] },
    { asset: map10, bounds: [-2.31, 47.58, -1.12, 48.66] },
    { asset: map11, bounds: [-80.01, 43.23, -78.76, 44.27] },
    { asset: map12, bounds: [131.85, 33.82, 133.05, 34.91] },
    { asset: map13, bounds: [-64.22, 44.21, -62.92, 45.25] },
    { asset: map14, bounds: [-124.16, 47.98, -122.92, 49.06] },
    { asset: map15, bounds: [0.8, 43.03, 2.05, 44.11] },
    { asset: map16, bounds: [15.35, 45.23, 16.6, 46.32] },
    { asset: map17, bounds: [22.72, 42.12, 23.99, 43.22] },
    { asset: map18, bounds: [-82.33, 40.87, -81.08, 42] },
    { asset: map19, bounds: [-80.62, 39.91, -79.35, 41.03] },
    { asset: map20, bounds: [-71.7, 41.75, -70.45, 42.97] },
    { asset: map21, bounds: [11.85, 41.29, 13.15, 42.47] },
    { asset: map22, bounds: [19.22, 49.54, 20.71, 50.61] },
    { asset: map23, bounds: [-98.35, 29.79, -97.01, 30.95] },
    { asset: map24, bounds: [-79.46, 43.42, -78.22, 44.8] },
    { asset: map25, bounds: [-114.3, 52.89, -112.84, 54.08] },
    { asset: map26, bounds: [16.12, 51.79, 17.64, 52.95] },
    { asset: map27, bounds: [-85.03, 33.07, -83.72, 34.47] },
    { asset: map28, bounds: [-117.97, 33.1, -116.53, 34.38] },
    { asset: map29, bounds: [138.09, -35.7, 139.4, -34.21] },
    { asset: map30, bounds: [-122.87, 46.83, -121.43, 48.23] },
    { asset: map31, bounds: [-76.19, 39.45, -74.39, 40.69] },
    { asset: map32, bounds: [-94.1, 44.34, -92.44, 45.7] },
    { asset: map33, bounds: [-105.94, 39.1, -104.31, 40.57] },
    { asset: map34, bounds: [23.75, 59.64, 25.9, 60.9] },
    { asset: map35, bounds: [-112.69, 39.62, -111.19, 41.89] },
    { asset: map36, bounds: [151.76, -28.53, 153.9, -25.8] },
    { asset: map37, bounds: [-40.04, 34.98, -39.97, 35.03] },
];
