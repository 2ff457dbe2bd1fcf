import {readdirSync, readFileSync} from 'node:fs';
import {FACES} from '../src/config/typography';

// Gradle copies whole folders, but Xcode must be told of each file.
const xcodeProject = readFileSync(
  'ios/Upslope.xcodeproj/project.pbxproj',
  'utf8',
);
const infoPlist = readFileSync('ios/Upslope/Info.plist', 'utf8');

test.each(Object.values(FACES))('both phones find the face %s', face => {
  expect(readdirSync('assets/fonts')).toContain(`${face}.ttf`);
  expect(infoPlist).toContain(`<string>${face}.ttf</string>`);
  expect(xcodeProject).toContain(`${face}.ttf in Resources`);
});

test.each(readdirSync('assets/sounds'))('Xcode bundles %s', sound => {
  expect(xcodeProject).toContain(`${sound} in Resources`);
});
