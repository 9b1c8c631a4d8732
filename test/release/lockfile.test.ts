import { packages } from "@/package-lock.json";

test("the lockfile names no registry host", () => {
  const urls = Object.values(packages).map(({ resolved }) => resolved);
  expect(urls.filter((url) => url?.includes("://"))).toEqual([]);
});

// A second copy enlarges the bundle, and Firebase's services register with only one of them.
test.each(["@firebase/app", "@firebase/component", "react", "react-native"])(
  "%s is installed once",
  (name) => {
    const paths = Object.keys(packages).filter((path) => path.endsWith(`node_modules/${name}`));
    expect(paths).toEqual([`node_modules/${name}`]);
  },
);
