<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="34"
    android:viewportHeight="34">
    <group android:translateX="-7" android:translateY="-7">
        <path
            android:pathData="M32.5,15.5 a12,12 0 1 0 0,17"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5.5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M31,24 a4,4 0 1 0 8,0 a4,4 0 1 0 -8,0 Z" />
    </group>
</vector>
