<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path
            android:pathData="M32.5,15.5 a12,12 0 1 0 0,17"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5.5" />
        <path
            android:fillColor="#FFC247"
            android:pathData="M31,24 a4,4 0 1 0 8,0 a4,4 0 1 0 -8,0 Z" />
    </group>
</vector>
